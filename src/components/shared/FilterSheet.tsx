import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Row } from './Layout';
import { Sheet } from './Sheet';

interface Props {
  /** Such as "Show 12 orders". */
  showLabel: string;
  onClear: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The sheet behind a list's filter button. Its choices apply at once. */
export function FilterSheet({ showLabel, onClear, onClose, children }: Props) {
  const { t } = useTranslation();
  const footer = (
    <Row wrap>
      <Button kind="secondary" label={t('action.clearAll')} onPress={onClear} />
      <Button grow label={showLabel} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title={t('action.filters')} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
