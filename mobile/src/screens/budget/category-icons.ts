import type { ExpenseCategory } from '@daybyday/core';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Receipt from 'lucide-react-native/icons/receipt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import TramFront from 'lucide-react-native/icons/tram-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { IconComponent } from '../../components';

export const CATEGORY_ICONS: Record<ExpenseCategory, IconComponent> = {
  food: Utensils,
  stay: BedDouble,
  transport: TramFront,
  tickets: Ticket,
  shopping: ShoppingBag,
  other: Receipt,
};
