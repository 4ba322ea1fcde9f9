import type { LinkKind } from '@daybyday/core';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import {
  Button,
  Card,
  Columns,
  ListRow,
  useBusyAction,
  useRunAction,
  type IconComponent,
} from '../../components';
import { useIsOnline } from '../../hooks/sync-hooks';
import { LinkAddress } from '../links/LinkAddress';
import { RevokeLinkButton } from '../links/RevokeLinkButton';
import type { TripLinks } from '../links/useTripLinks';

export interface LinkCardProps {
  kind: LinkKind;
  tripLinks: TripLinks;
  icon: IconComponent;
  title: string;
  subtitle: string;
  createLabel: string;
  /** The main action once a link exists. */
  action: { label: string; onPress: (url: string) => Promise<void> };
  children?: ReactNode;
}

/** Shows the links of `kind` that the user can read, or offers to create one. */
export function LinkCard({
  kind,
  tripLinks,
  createLabel,
  action,
  children,
  ...rowProps
}: LinkCardProps): ReactElement {
  const isOnline = useIsOnline();
  const runAction = useRunAction();
  const creation = useBusyAction();
  const links = tripLinks.links.flatMap(({ url, ...link }) =>
    link.kind === kind && url !== null ? { ...link, url } : [],
  );
  return (
    <Card gap="sm">
      <ListRow {...rowProps} />
      {links.map((link) => (
        <Fragment key={link.id}>
          <LinkAddress url={link.url} />
          <Columns>
            <Button
              label={action.label}
              variant="tonal"
              onPress={() => runAction(() => action.onPress(link.url))}
            />
            <RevokeLinkButton link={link} tripLinks={tripLinks} />
          </Columns>
        </Fragment>
      ))}
      {links.length === 0 && (
        <Button
          label={createLabel}
          variant="tonal"
          isBusy={creation.isBusy || tripLinks.isLoading}
          isDisabled={!isOnline}
          onPress={() => creation.runAction(() => tripLinks.createLink({ kind }))}
        />
      )}
      {children}
    </Card>
  );
}
