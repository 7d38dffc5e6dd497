import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@theme/looks';
import type { Tone } from '@theme/tokens';
import { IconButton } from './Button';
import { Divided } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => unknown;
}

/** The "…" button of a header, and the sheet of actions behind it. Falsy actions are left out. */
export function ActionMenu({
  title,
  actions,
}: {
  title: string;
  actions: (MenuAction | false | undefined)[];
}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const offered = actions.flatMap((action) => action || []);
  if (offered.length === 0) return null;
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('action.moreActions')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Divided>
            {offered.map(({ onPress, ...row }) => (
              <ListRow
                key={row.title}
                {...row}
                onPress={() => {
                  setOpen(false);
                  onPress();
                }}
              />
            ))}
          </Divided>
        </Sheet>
      )}
    </>
  );
}
