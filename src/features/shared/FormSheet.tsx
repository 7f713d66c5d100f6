import { useState, type ReactElement, type ReactNode } from 'react';

import { commonText } from '@/i18n/text/common';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Sheet, type SheetProps } from '@/ui/Sheet';
import { FieldError } from '@/ui/TextField';

import { useLocale } from './contexts';
import { DiscardQuestion } from './LeaveGuard';
import type { Form } from './useForm';
import { useTask } from './useTask';
import { WriteFailure } from './WriteFailure';

/** Beside the Save button, since the field at fault may be out of view or folded away. */
export function SaveProblem({ fields, failed }: { fields: readonly string[]; failed: boolean }): ReactElement | null {
  const { t } = useLocale();
  if (fields.length === 0 && !failed) return null;
  return (
    <Column width="100%">
      {fields.length > 0 ? (
        <FieldError message={t(commonText.check, { fields: fields.slice(0, 3).join(', ') })} />
      ) : (
        <WriteFailure />
      )}
    </Column>
  );
}

export interface FormSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'pinned' | 'onClose'> {
  form: Pick<Form<object>, 'dirty' | 'tried' | 'setTried'>;
  /** The labels of the fields that stand in the way of saving. */
  faultyFields: readonly string[];
  /** The sheet closes once either is done, and stays with its entries if it throws. */
  onSave: () => Promise<void> | void;
  onDelete?: () => Promise<void> | void;
  children: ReactNode;
}

/** A sheet whose entries take effect on Save. It asks before it drops them. */
export function FormSheet(props: FormSheetProps): ReactElement {
  const { form, faultyFields, onSave, onDelete, onClose, children, ...heading } = props;
  const { t } = useLocale();
  const task = useTask();
  const [asking, setAsking] = useState(false);
  const finish = (work: FormSheetProps['onSave']): void =>
    task.run(async () => {
      await work();
      onClose();
    });
  const save = (): void => (faultyFields.length > 0 ? form.setTried(true) : finish(onSave));
  return (
    <Sheet
      {...heading}
      onClose={() => (form.dirty ? setAsking(true) : onClose())}
      footer={
        <>
          <SaveProblem fields={form.tried ? faultyFields : []} failed={task.failed} />
          {onDelete && <Button kind="danger" label={t(commonText.delete)} onPress={() => finish(onDelete)} />}
          <Button kind="primary" fill label={t(commonText.save)} busy={task.busy} onPress={save} />
        </>
      }
    >
      {children}
      {asking && <DiscardQuestion onDiscard={onClose} onCancel={() => setAsking(false)} />}
    </Sheet>
  );
}
