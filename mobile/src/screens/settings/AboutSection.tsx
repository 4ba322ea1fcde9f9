import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { Card, ListRow, SectionHeader } from '../../components';
import { useOpenServerPage } from '../privacy/useOpenServerPage';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  const openServerPage = useOpenServerPage();
  return (
    <>
      <SectionHeader title="About" />
      <Card padding="rows">
        <ListRow
          role="link"
          icon={Mail}
          title="Contact us"
          subtitle="Questions, problems or abuse"
          hasChevron
          onPress={() => openServerPage('/contact')}
        />
        <ListRow
          role="link"
          icon={Shield}
          title="Privacy policy"
          subtitle="What is stored, and who sees it"
          hasChevron
          onPress={() => openServerPage('/privacy')}
        />
        <ListRow
          icon={BookOpen}
          title="Data credits"
          subtitle="Sources of places and weather"
          hasChevron
          onPress={() => navigation.navigate('Credits')}
        />
      </Card>
    </>
  );
}
