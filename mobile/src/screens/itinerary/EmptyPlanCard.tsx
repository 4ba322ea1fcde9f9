import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Stack, Text } from '../../components';
import { useCanEdit } from '../../hooks/trip-list-hooks';
import { SPACING } from '../../theme';

export function EmptyPlanCard({ tripId }: { tripId: string }): ReactElement {
  const navigation = useNavigation();
  const canEdit = useCanEdit(tripId);
  return (
    <Card isTinted gap="md" style={styles.card}>
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          No plans yet
        </Text>
        <Text variant="caption">
          {canEdit
            ? 'Let the guide draft each day and keep what you like, or add your own events below.'
            : 'Events will appear here as your companions add them.'}
        </Text>
      </Stack>
      {canEdit && (
        <Button
          label="Build with guide"
          icon={Sparkles}
          onPress={() => navigation.navigate('Guide', { tripId, shouldDraft: true })}
        />
      )}
      <Button
        label="Explore places"
        icon={Compass}
        variant="surface"
        onPress={() => navigation.navigate('Explore', { tripId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xs, marginBottom: SPACING.md },
});
