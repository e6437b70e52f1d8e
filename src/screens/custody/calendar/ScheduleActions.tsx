import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { usePeople } from '../../../hooks/useFamily';
import { useParentNavigation } from '../../../navigation/useParentNavigation';
import { NoScheduleCard } from '../NoScheduleCard';

export function ScheduleActions(): ReactElement {
  const navigation = useParentNavigation();
  return (
    <>
      {usePeople().children.length > 0 && (
        <Row isWrapping>
          <Button
            title="Set pattern"
            variant="card"
            icon="repeat"
            isCompact
            isFlexible
            onPress={() => navigation.navigate('SetPattern')}
          />
          <Button
            title="Override"
            variant="card"
            icon="swap-horizontal"
            isCompact
            isFlexible
            onPress={() => navigation.navigate('Override')}
          />
        </Row>
      )}
      <NoScheduleCard />
    </>
  );
}
