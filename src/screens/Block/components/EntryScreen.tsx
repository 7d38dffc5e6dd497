import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changes, type PhotoOwner } from '@standmark/domain';
import { FormScreen } from '@components/form/FormScreen';
import { PhotoField } from '@components/photos/PhotoField';
import { Banner } from '@components/shared/Banner';
import { BelowTheFold } from '@components/shared/BelowTheFold';
import { Card } from '@components/shared/Card';
import { DeleteButton } from '@components/shared/DeleteButton';
import { GoneScreen } from '@components/shared/Screen';
import { useAction } from '@hooks/useAction';
import type { FormStatus } from '@hooks/useEntryForm';
import { go } from '@services/navigator';
import { save } from '@store/workspace';
import { useSite } from '../hooks/useSite';

type EntryForm = FormStatus & { id: string; record?: object };

function DeleteEntry({ entity, form }: { entity: PhotoOwner; form: EntryForm }) {
  const { t } = useTranslation('block');
  async function remove() {
    await save(changes.remove(entity, form.id));
    form.startOver();
    go.back();
  }
  return (
    <DeleteButton
      label={t(`form.${entity}.remove`)}
      title={t(`form.${entity}.removeTitle`)}
      message={t(`form.${entity}.removeMessage`)}
      onConfirm={remove}
    />
  );
}

interface Props {
  entity: PhotoOwner;
  title: string;
  subtitle?: string;
  blockId: string;
  recordId?: string;
  fixChangeId?: string;
  form: EntryForm;
  children: ReactNode;
  /** Fields that share the last card with the photos. */
  besidePhotos?: ReactNode;
}

/** What the forms of a log, a plot and a note share. It goes inside the form's `FormProvider`. */
export function EntryScreen(props: Props) {
  const { entity, title, subtitle, blockId, recordId, fixChangeId, form } = props;
  const { t } = useTranslation('block');
  const { isGone } = useSite(blockId);
  const isMissing = isGone || (recordId !== undefined && !form.record);
  const hasContent = !isMissing || form.isRestored || fixChangeId !== undefined;
  // Once shown, the form stays, whatever a pull takes away under it.
  const [isShown, setShown] = useState(hasContent);
  if (hasContent && !isShown) setShown(true);

  const photosAdded = useRef<Promise<boolean>>(undefined);
  const waiting = useAction();
  function submit() {
    const added = photosAdded.current;
    return added ? waiting.run(async () => (await added) && form.submit()) : form.submit();
  }
  function onAdding(added: Promise<boolean>) {
    photosAdded.current = added.finally(() => (photosAdded.current = undefined));
  }

  if (!isShown) return <GoneScreen />;
  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      actions={recordId !== undefined && form.record && <DeleteEntry entity={entity} form={form} />}
      form={{ ...form, submit, isSaving: waiting.isBusy || form.isSaving }}
      submitLabel={t(`form.${entity}.save`)}
    >
      {isMissing && (
        <Banner tone="warning" message={t(isGone ? 'entry.blockGone' : 'entry.gone')} />
      )}
      {props.children}
      <BelowTheFold>
        <Card>
          {props.besidePhotos}
          <PhotoField
            formKey={`${entity}:${fixChangeId ?? recordId ?? blockId}`}
            onAdding={onAdding}
          />
        </Card>
      </BelowTheFold>
    </FormScreen>
  );
}
