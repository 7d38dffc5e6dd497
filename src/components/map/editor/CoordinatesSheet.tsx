import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readCoordinates, writeCoordinates, type LatLng } from '@standmark/domain';
import { Input } from '@components/form/TextField';
import { Button } from '@components/shared/Button';
import { Sheet } from '@components/shared/Sheet';

interface Props {
  /** All of a boundary's points, or one place to go to. */
  purpose: 'boundary' | 'place';
  /** It stays mounted while closed, so that a stray tap beside it loses nothing typed. */
  isOpen: boolean;
  points?: LatLng[];
  onRead(points: [LatLng, ...LatLng[]]): void;
  onClose(): void;
}

export function CoordinatesSheet({ purpose, isOpen, points = [], onRead, onClose }: Props) {
  const { t } = useTranslation('map');
  const [typed, setTyped] = useState<{ over: string; text: string; error?: string }>();
  if (!isOpen) return null;
  const over = writeCoordinates(points);
  const { text, error } = typed?.over === over ? typed : { text: over, error: undefined };

  function submit() {
    const refuse = (message: string) => setTyped({ over, text, error: message });
    const read = readCoordinates(text);
    if (read.problem) {
      const problem = t(`coordinates.problem.${read.problem}`);
      return refuse(
        purpose === 'place' ? problem : t('coordinates.onLine', { line: read.line, problem }),
      );
    }
    const [first, ...rest] = read.points;
    if (!first) return refuse(t('coordinates.problem.unreadable'));
    if (text !== over) onRead([first, ...rest]);
    setTyped(undefined);
    onClose();
  }

  return (
    <Sheet
      title={t(`coordinates.${purpose}.title`)}
      onClose={onClose}
      footer={<Button icon="check" label={t(`coordinates.${purpose}.submit`)} onPress={submit} />}
    >
      <Input
        label={t('coordinates.label')}
        hint={t(`coordinates.${purpose}.hint`)}
        error={error}
        value={text}
        onChangeText={(next) => setTyped({ over, text: next })}
        autoCorrect={false}
        autoCapitalize="characters"
        {...(purpose === 'place'
          ? { onSubmitEditing: submit }
          : { multiline: true, style: styles.lines })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ lines: { height: 200 } });
