import { CommonActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { resetToTabs } from '../../navigation/actions';
import { SPACING } from '../../theme';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  hasBackButton: boolean;
}

/** A longer title uses the heading size, so that the header stays short. */
const MAX_LARGE_TITLE_LENGTH = 24;

export function ScreenHeader({
  title,
  subtitle,
  action,
  hasBackButton,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();

  // An invite link that was opened before signing in has no screen below it.
  function goBack(): void {
    navigation.dispatch(navigation.canGoBack() ? CommonActions.goBack() : resetToTabs());
  }

  return (
    <Row gap="md" style={styles.header}>
      {hasBackButton && <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />}
      <Stack isFlexible>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={2}
        >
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
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
