import { Amount, Column, HeroCard, RoundRing, Row, Text, useIsCompact } from '../../../components';
import { useFormatters, useTranslation } from '../../../i18n';
import { getDueDate } from '../schedule';
import { useTermsPreview } from './termsForm';

type Props = { currentRound?: number; ownRounds?: number[] };

/** The pot and the duration that result from the terms as typed so far. */
export function PotPreview({ currentRound, ownRounds = [1] }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isCompact = useIsCompact();
  const terms = useTermsPreview();
  const { name, currency, contributionMinor, slotCount } = terms;

  return (
    <HeroCard>
      <Row>
        <Column fill gap="xxs">
          <Text variant="label">{t('committees.wizard.pot', { name: name.trim() })}</Text>
          <Amount amountMinor={contributionMinor * slotCount} currency={currency} />
          <Text variant="caption" color="textMuted">
            {t('committees.wizard.lastRound', {
              date: formatDate(getDueDate(terms, slotCount), 'full'),
            })}
          </Text>
        </Column>
        <RoundRing
          size={isCompact ? 76 : 88}
          roundCount={slotCount}
          currentRound={currentRound}
          ownRounds={ownRounds}
        >
          <Text variant="title" maxFontSizeMultiplier={1}>
            {slotCount}
          </Text>
        </RoundRing>
      </Row>
    </HeroCard>
  );
}
