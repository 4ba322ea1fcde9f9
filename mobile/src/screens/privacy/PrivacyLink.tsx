import type { ReactElement } from 'react';
import { Button } from '../../components';
import { useOpenServerPage } from './useOpenServerPage';

export function PrivacyLink(): ReactElement {
  const openServerPage = useOpenServerPage();
  return (
    <Button
      role="link"
      label="Privacy policy"
      variant="text"
      onPress={() => openServerPage('/privacy')}
    />
  );
}
