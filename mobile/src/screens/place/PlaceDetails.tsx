import type { PlaceInput } from '@daybyday/core';
import type { ReactElement } from 'react';
import { Badge, Row, Text, Touchable, useRunAction } from '../../components';
import { joinDetails } from '../../format';
import { BOOK_AHEAD_LABEL, listPlaceLabels } from '../../format/describe-place';
import { usePlatform } from '../../platform/PlatformContext';

export interface PlaceDetailsProps {
  place: PlaceInput;
  /** The length of a visit, as the first badge. */
  lengthLabel?: string;
}

export function PlaceDetails({ place, lengthLabel }: PlaceDetailsProps): ReactElement {
  const { device } = usePlatform();
  const runAction = useRunAction();
  const { description, descriptionCredit: credit } = place;
  const creditUrl = credit?.url;
  const labels = [...(lengthLabel ? [lengthLabel] : []), ...listPlaceLabels(place)];
  return (
    <>
      {description ? <Text>{description}</Text> : null}
      {creditUrl ? (
        <Touchable role="link" onPress={() => runAction(() => device.openUrl(creditUrl))}>
          <Text variant="meta" color="accent">
            {joinDetails(credit.name, credit.licence)}
          </Text>
        </Touchable>
      ) : null}
      {labels.length > 0 && (
        <Row shouldWrap gap="xs">
          {labels.map((label) => (
            <Badge
              key={label}
              label={label}
              tone={label === BOOK_AHEAD_LABEL ? 'warning' : 'accent'}
            />
          ))}
        </Row>
      )}
    </>
  );
}
