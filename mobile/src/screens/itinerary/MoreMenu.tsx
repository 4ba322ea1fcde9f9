import { useNavigation } from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { ActionMenu, useUndoLatestChange, type MenuAction } from '../../components';
import { describeChange } from '../../format';
import { useHasCompanions } from '../../hooks/open-trip-hooks';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { useUndo } from '../../hooks/edit-hooks';

export interface MoreMenuProps {
  tripId: string;
  isOpen: boolean;
  onClose: () => void;
}

const PAGES = [
  { label: 'Route', icon: Route, routeName: 'Route' },
  { label: 'Bookings', icon: Ticket, routeName: 'Bookings' },
  { label: 'To-dos', icon: ListChecks, routeName: 'Todos' },
  { label: 'Packing', icon: Backpack, routeName: 'Packing' },
  { label: 'Budget', icon: Wallet, routeName: 'Budget' },
  { label: 'Photos', icon: Images, routeName: 'Photos' },
  { label: 'Saved places', icon: Bookmark, routeName: 'SavedPlaces' },
  { label: 'People', icon: Users, routeName: 'People' },
] as const;

export function MoreMenu({ tripId, ...menuProps }: MoreMenuProps): ReactElement {
  const navigation = useNavigation();
  const canEdit = useCanEdit(tripId);
  const isGroup = useHasCompanions(tripId);
  const { undoableChange } = useUndo(tripId);
  const undoLatestChange = useUndoLatestChange(tripId);
  const pageActions = PAGES.map(({ routeName, ...page }): MenuAction => ({
    ...page,
    onPress: () => navigation.navigate(routeName, { tripId }),
  }));
  const undoAction: MenuAction = {
    label: 'Undo',
    description: undoableChange ? describeChange(undoableChange.description) : 'Nothing to undo',
    icon: Undo2,
    isDisabled: !undoableChange,
    onPress: undoLatestChange,
  };
  const viewerActions: MenuAction[] = [
    {
      label: isGroup ? 'Recent changes' : 'Recently deleted',
      icon: RotateCcwClock,
      onPress: () => navigation.navigate('RecentChanges', { tripId }),
    },
    { label: 'Export', icon: Share, onPress: () => navigation.navigate('Export', { tripId }) },
    {
      label: 'Duplicate trip',
      icon: CopyPlus,
      onPress: () => navigation.navigate('DuplicateTrip', { tripId }),
    },
  ];
  const editAction: MenuAction = {
    label: 'Edit trip',
    icon: Pencil,
    onPress: () => navigation.navigate('EditTrip', { tripId }),
  };
  const actions = canEdit ? [undoAction, ...viewerActions, editAction] : viewerActions;
  return <ActionMenu title="More" gridActions={pageActions} actions={actions} {...menuProps} />;
}
