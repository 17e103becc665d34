import type { CommitteeDetail, Membership } from '../../api';
import { OptionSheet, type SheetProps } from '../../components';
import { useFormatters, useTranslation } from '../../i18n';
import { getDueDate } from '../committees/schedule';
import { TurnNumber } from '../committees/TurnNumber';

interface TurnSheetProps extends Omit<SheetProps, 'isVisible'> {
  committee: CommitteeDetail;
  /** The memberships whose `payoutRound` labels the turns. */
  holders: Membership[];
  turnCount: number;
  value?: number;
  onSelect: (payoutRound: number) => void;
}

/** Chooses a payout round in a draft, showing each one's holder and date. */
export function TurnSheet({ committee, holders, turnCount, ...sheetProps }: TurnSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const options = Array.from({ length: turnCount }, (_, index) => {
    const number = index + 1;
    const holder = holders.find(({ payoutRound }) => payoutRound === number);
    return {
      value: number,
      leading: <TurnNumber number={number} />,
      label: holder?.displayName ?? t('members.order.freeTurn'),
      description: formatDate(getDueDate(committee, number), 'long'),
    };
  });
  return <OptionSheet<number> {...sheetProps} isVisible options={options} />;
}
