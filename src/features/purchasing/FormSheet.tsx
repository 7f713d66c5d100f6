import type { ReactElement, ReactNode } from 'react';

import { useLocale } from '@/features/shared/contexts';
import { GuardedSheet } from '@/features/shared/LeaveGuard';
import { useTask } from '@/features/shared/useTask';
import { WriteFailure } from '@/features/shared/WriteFailure';
import { commonText } from '@/i18n/text/common';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { FieldError } from '@/ui/TextField';

import type { Form } from './form';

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

export interface FormSheetProps {
  title: string;
  form: Pick<Form<object>, 'dirty' | 'tried' | 'setTried'>;
  /** The labels of the fields that stand in the way of saving. */
  faultyFields: readonly string[];
  /** The sheet closes once either is done, and stays with its entries if it throws. */
  onSave: () => Promise<void> | void;
  onDelete?: () => Promise<void> | void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet(props: FormSheetProps): ReactElement {
  const { title, form, faultyFields, onSave, onDelete, onClose, children } = props;
  const { t } = useLocale();
  const task = useTask();
  const finish = (work: FormSheetProps['onSave']): void =>
    task.run(async () => {
      await work();
      onClose();
    });
  const save = (): void => (faultyFields.length > 0 ? form.setTried(true) : finish(onSave));
  return (
    <GuardedSheet
      title={title}
      unsaved={form.dirty}
      onClose={onClose}
      footer={
        <>
          <SaveProblem fields={form.tried ? faultyFields : []} failed={task.failed} />
          {onDelete && <Button kind="danger" label={t(commonText.delete)} onPress={() => finish(onDelete)} />}
          <Button kind="primary" fill label={t(commonText.save)} busy={task.busy} onPress={save} />
        </>
      }
    >
      {children}
    </GuardedSheet>
  );
}
