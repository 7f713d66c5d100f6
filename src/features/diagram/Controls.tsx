import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';

import type { Side } from '@/documents/diagram/geometry';
import { useLocale } from '@/features/shared/contexts';
import { diagramText } from '@/i18n/text/diagram';
import { IconButton } from '@/ui/Button';
import { Panel } from '@/ui/layout';
import { TYPE } from '@/ui/Text';
import { TOUCH_TARGET, usePalette } from '@/ui/theme';

import { ZOOM, zoomed } from './lens';
import type { Camera } from './useCamera';

const ZOOM_STEP = 1.5;
const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** Icon buttons that float over the drawing. */
export function ButtonBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Panel flexDirection="row" alignItems="center" borderColor="$edge">
      {children}
    </Panel>
  );
}

/** An input, because only that can change its text without a render. */
function ZoomReadout({ camera: { scale, stage } }: { camera: Camera }): ReactElement {
  const { t, number } = useLocale();
  const { muted } = usePalette();
  const tenths = useMemo(
    () => Array.from({ length: ZOOM.max * 10 + 1 }, (_, tenth) => `${number(tenth / 10, 1)}×`),
    [number],
  );
  const shown = useAnimatedProps((): object => {
    const text = tenths[Math.min(tenths.length - 1, Math.round((scale.get() / stage.get().unitScale) * 10))];
    return { text, defaultValue: text };
  });
  return (
    <AnimatedInput
      readOnly
      tabIndex={-1}
      aria-label={t(diagramText.zoom)}
      maxFontSizeMultiplier={1.2}
      animatedProps={shown}
      style={[TYPE.label, styles.readout, { color: muted }]}
    />
  );
}

export const ZoomControls = memo(function ZoomControls({ camera }: { camera: Camera }): ReactElement {
  const { t } = useLocale();
  const zoomBy = (factor: number): void => {
    const stage = camera.stage.get();
    const middle = { x: stage.viewport.width / 2, y: stage.viewport.height / 2 };
    camera.glideTo(zoomed(stage, camera.lens(), factor, middle));
  };
  const fit = (): void => {
    camera.glideTo(camera.stage.get().fitted);
    camera.fitted.set(true);
  };
  return (
    <ButtonBar>
      <IconButton label={t(diagramText.zoomOut)} icon={Minus} onPress={() => zoomBy(1 / ZOOM_STEP)} />
      <ZoomReadout camera={camera} />
      <IconButton label={t(diagramText.zoomIn)} icon={Plus} onPress={() => zoomBy(ZOOM_STEP)} />
      <IconButton label={t(diagramText.fit)} icon={Scan} onPress={fit} />
    </ButtonBar>
  );
});

const ARROWS = { left: ArrowLeft, up: ArrowUp, down: ArrowDown, right: ArrowRight };

/** Moves the selected node by one step of the grid, for those who cannot drag or want it exact. */
export function NudgeControls({ onNudge }: { onNudge: (side: Side) => void }): ReactElement {
  const { t } = useLocale();
  return (
    <ButtonBar>
      {(Object.keys(ARROWS) as Side[]).map((side) => (
        <IconButton key={side} label={t(diagramText[side])} icon={ARROWS[side]} onPress={() => onNudge(side)} />
      ))}
    </ButtonBar>
  );
}

const styles = StyleSheet.create({
  readout: { width: 36, height: TOUCH_TARGET, padding: 0, textAlign: 'center', pointerEvents: 'none' },
});
