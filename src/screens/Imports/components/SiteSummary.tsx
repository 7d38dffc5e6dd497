import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  productionKinds,
  stemsOutside,
  type Block,
  type ProductionKind,
  type ProductionSite,
} from '@standmark/domain';
import { volumeText } from '@components/imports/amounts';
import { blockShape } from '@components/map/features';
import { MapView } from '@components/map/MapView';
import { Badge } from '@components/shared/Badge';
import { Banner } from '@components/shared/Banner';
import { Card } from '@components/shared/Card';
import { dotted } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { formatNumber } from '@i18n/format';

const PINS_SHOWN = 30;

function StrayStems({ block, site: { positions } }: Omit<Props, 'kind'>) {
  const { t } = useTranslation('imports');
  const strays = useMemo(() => stemsOutside(block, positions), [block, positions]);
  if (strays.length === 0) return null;
  const percent = formatNumber(Math.ceil((100 * strays.length) / positions.length));
  const pins = strays
    .filter((_, index) => index % Math.ceil(strays.length / PINS_SHOWN) === 0)
    .map(
      (position, index) =>
        ({
          id: String(index),
          position,
          tone: 'warning',
          icon: 'scissors',
          title: t('site.strayStem'),
        }) as const,
    );
  return (
    <>
      <Banner tone="warning" message={t('site.outside', { percent, block: block.name })} />
      <MapView
        label={t('site.map')}
        height={220}
        shapes={[blockShape(block)]}
        pins={pins}
        fitTo={[...block.boundary, ...strays]}
      />
    </>
  );
}

interface Props {
  block: Block;
  kind: ProductionKind;
  site: ProductionSite;
}

export function SiteSummary({ block, kind, site }: Props) {
  const { t } = useTranslation(['imports', 'common']);
  const { alreadyLogged, withoutVolume, days } = site;
  const logged = {
    items: t(`items.${kind}`, { count: alreadyLogged.count }),
    volume: volumeText(alreadyLogged.m3sob),
  };
  return (
    <>
      <Card
        title={site.name}
        aside={<Badge tone="accent" label={t(`common:stage.${productionKinds[kind].stage}`)} />}
      >
        <Text variant="title">
          {formatNumber(site.m3sob, 2)} <Text variant="caption">{t('site.overBark')}</Text>
        </Text>
        <Text variant="caption">
          {dotted(t(`items.${kind}`, { count: site.stems ?? site.loads }), site.machineName)}
        </Text>
      </Card>
      {alreadyLogged.count > 0 && (
        <Banner message={t(days.length === 0 ? 'site.allLogged' : 'site.someLogged', logged)} />
      )}
      {withoutVolume > 0 && (
        <Banner
          tone="warning"
          message={t(`site.withoutVolume.${kind}`, { count: withoutVolume })}
        />
      )}
      <StrayStems block={block} site={site} />
    </>
  );
}
