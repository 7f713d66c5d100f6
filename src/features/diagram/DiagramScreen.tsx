import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Move from 'lucide-react-native/icons/move';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';

import { findEquipment, type Equipment } from '@/core/design/plant/equipment';
import { resetLayout } from '@/core/project/diagram';
import type { DiagramNode } from '@/documents/diagram/graph';
import { diagramOf } from '@/documents/diagram/scene';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { sectionPath } from '@/features/project/sections';
import { useLocale } from '@/features/shared/contexts';
import { goBack } from '@/features/shared/navigation';
import { commonText } from '@/i18n/text/common';
import { diagramText } from '@/i18n/text/diagram';
import { Button, IconButton } from '@/ui/Button';
import { Divider, useIsTablet } from '@/ui/layout';
import { screenStyles } from '@/ui/Screen';
import { SPACE, usePalette } from '@/ui/theme';

import { Canvas, type CanvasHandle } from './Canvas';
import { ButtonBar } from './Controls';
import type { Size } from './lens';
import { NodeDetail, PANEL_WIDTH } from './NodeDetail';
import { Hint, Summary } from './Summary';

// For the documents: see `Borrowed`.
export { sceneOf } from '@/documents/diagram/scene';

export function DiagramScreen({ fullScreen }: { fullScreen: boolean }): ReactElement {
  const { project, design, edit, undo, canUndo } = useProject();
  const locale = useLocale();
  const { t } = locale;
  const { panel } = usePalette();
  const tablet = useIsTablet();
  const diagram = useMemo(() => diagramOf(project, design, locale), [project, design, locale]);
  const { nodes } = diagram.arrangement.plan;
  const [viewport, setViewport] = useState<Size | null>(null);
  const [editing, setEditing] = useState(false);
  const [chosen, setChosen] = useState<DiagramNode | null>(null);
  const canvas = useRef<CanvasHandle>(null);

  // An edit in the sheet may take its node out of the drawing, as a fifth boiler does the second. The sheet stays.
  const selected = nodes.find(({ id }) => id === chosen?.id) ?? nodes.find(({ key }) => key === chosen?.key) ?? null;
  const opened = chosen && !editing ? findEquipment(design.equipment, chosen.key) : null;
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen under another measures nothing on the web.
    if (layout.width > 0 && layout.height > 0) setViewport({ width: layout.width, height: layout.height });
  }, []);
  const jumpTo = ({ key }: Equipment): void => {
    const node = nodes.find((candidate) => candidate.key === key)!;
    canvas.current?.zoomTo(node);
    setChosen(node);
  };
  const toggleEditing = (): void => {
    setEditing(!editing);
    setChosen(null);
  };
  const editButton = editing
    ? { label: t(commonText.done), icon: Check, onPress: toggleEditing }
    : { label: t(diagramText.editLayout), icon: Move, onPress: toggleEditing };
  const resetButton = {
    label: t(diagramText.resetLayout),
    icon: RotateCcw,
    disabled: Object.keys(project.diagram.moved).length === 0,
    onPress: () => edit(resetLayout),
  };

  const stage = (
    <GestureHandlerRootView style={screenStyles.fill}>
      <View testID="diagram-stage" style={screenStyles.fill} onLayout={onLayout}>
        {viewport && (
          <Canvas
            ref={canvas}
            diagram={diagram}
            viewport={viewport}
            editing={editing}
            selected={selected}
            onSelect={setChosen}
            panelWidth={tablet && !editing ? PANEL_WIDTH : 0}
          />
        )}
        {opened && <NodeDetail item={opened} onClose={() => setChosen(null)} />}
      </View>
    </GestureHandlerRootView>
  );

  if (fullScreen) {
    const leave = (): void => goBack(sectionPath(project.id, 'diagram'));
    return (
      <KeyboardAvoidingView behavior={Platform.OS === 'web' ? undefined : 'padding'} style={screenStyles.fill}>
        <SafeAreaView style={[screenStyles.fill, { backgroundColor: panel }]}>
          <View style={screenStyles.fill}>
            {stage}
            <View style={styles.floating}>
              <ButtonBar>
                <IconButton label={t(diagramText.leaveFullScreen)} icon={Minimize2} onPress={leave} />
                <IconButton {...editButton} />
                {editing && <IconButton {...resetButton} />}
                {canUndo && <IconButton label={t(commonText.undo)} icon={Undo2} onPress={undo} />}
              </ButtonBar>
            </View>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    );
  }

  const enlarge = (): void => router.push(`/project/${project.id}/diagram-full`);
  const footer = (
    <>
      {editing && <Button fill {...resetButton} />}
      <Button fill kind={editing ? 'primary' : 'secondary'} {...editButton} />
      {!editing && <Button fill kind="primary" label={t(diagramText.fullScreen)} icon={Maximize2} onPress={enlarge} />}
    </>
  );
  return (
    <ProjectScreen section="diagram" scroll={false} footer={footer}>
      {editing ? <Hint tone="note" message={t(diagramText.editHint)} /> : <Summary onJump={jumpTo} />}
      <Divider />
      {stage}
    </ProjectScreen>
  );
}

const styles = StyleSheet.create({ floating: { position: 'absolute', top: SPACE.s, left: SPACE.m } });
