import { CommonActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { resetToTabs } from '../../routes/actions';
import { SPACING } from '../../theme';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { MAX_PINNED_TEXT_SCALE, MaxTextScaleContext, Text } from '../Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  hasBackButton: boolean;
}

/** The margins and the back button. */
const RESERVED_WIDTH = 88;
const MIN_ACTION_WIDTH = 56;
const AVERAGE_TITLE_CHARACTER_WIDTH = 14;

export function ScreenHeader({
  title,
  subtitle,
  action,
  hasBackButton,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = AVERAGE_TITLE_CHARACTER_WIDTH * Math.min(fontScale, MAX_PINNED_TEXT_SCALE);
  const availableWidth = width - RESERVED_WIDTH - (action ? MIN_ACTION_WIDTH : 0);
  const fitsOneLine = title.length * characterWidth <= availableWidth;

  // An invite link that was opened before signing in has no screen below it.
  function goBack(): void {
    navigation.dispatch(navigation.canGoBack() ? CommonActions.goBack() : resetToTabs());
  }

  return (
    <MaxTextScaleContext value={MAX_PINNED_TEXT_SCALE}>
      <Row gap="md" style={styles.header}>
        {hasBackButton && <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />}
        <Stack isFlexible>
          <Text role="heading" variant={fitsOneLine ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="meta" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {action}
      </Row>
    </MaxTextScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
