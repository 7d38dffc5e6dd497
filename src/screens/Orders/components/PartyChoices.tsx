import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { partyField, type Company } from '@standmark/domain';
import { Field } from '@components/form/Field';
import { Choices, type ChoicesProps } from '@components/shared/Choices';
import { matchesSearch, SearchBar } from '@components/shared/ListFilters';
import { useActor } from '@hooks/useRecords';
import { byName } from '@i18n/format';

/** A contractor may have hundreds of forest owners as customers. */
const OFFERED_AT_ONCE = 8;

interface Props extends Pick<ChoicesProps<string>, 'chosen' | 'onChoose'> {
  parties: Company[];
  hint?: string;
  error?: string;
}

/** Chooses among customers or contractors, with a search when they are many. */
export function PartyChoices({ parties, hint, error, chosen, onChoose }: Props) {
  const { t } = useTranslation('orders');
  const label = t(`field.${partyField(useActor())}`);
  const [search, setSearch] = useState('');
  const sorted = [...parties].sort(byName);
  const found = sorted.filter(({ name }) => matchesSearch(search, name)).slice(0, OFFERED_AT_ONCE);
  const options = sorted
    .filter((party) => found.includes(party) || [chosen].flat().includes(party.id))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Field label={label} hint={hint} error={error}>
      {parties.length > OFFERED_AT_ONCE && (
        <SearchBar label={t('field.findParty')} value={search} onChange={setSearch} />
      )}
      <Choices label={label} look="pills" options={options} chosen={chosen} onChoose={onChoose} />
    </Field>
  );
}
