import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';

export const FILTER_ICONS = { payable: Wallet, reviewable: ReceiptText, collectable: HandCoins };
