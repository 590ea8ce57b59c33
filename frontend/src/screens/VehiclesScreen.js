import { MAX_VEHICLES } from '@hov-declare/core/limits';
import { isVerified, unverifiedReason, VEHICLE_LIMIT_MESSAGE } from '@hov-declare/core/vehicle';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Notice from '../components/common/Notice';
import OfflineBanner from '../components/common/OfflineBanner';
import Page from '../components/common/Page';
import Row from '../components/common/Row';
import StatusBadge from '../components/common/StatusBadge';
import VehiclesPlaceholder from '../components/vehicles/VehiclesPlaceholder';
import { useRefreshOnFocus } from '../hooks/useRefresh';
import { useConnection, useHome } from '../hooks/useUserData';
import strings from '../i18n/strings';
import { vehicleCaption } from '../utils/format';

const words = strings.vehicles;

export default function VehiclesScreen({ navigation }) {
  const { home } = useHome();
  const { canWrite } = useConnection();
  const vehicles = home?.vehicles ?? [];
  const isAtLimit = vehicles.length >= MAX_VEHICLES;
  useRefreshOnFocus();

  const footer = vehicles.length > 0 && (
    <>
      <Notice icon="information-circle">{isAtLimit && VEHICLE_LIMIT_MESSAGE}</Notice>
      <Button
        label={words.add}
        icon="add-circle"
        disabled={isAtLimit || !canWrite}
        onPress={() => navigation.navigate('VehicleForm')}
      />
    </>
  );
  return (
    <Page
      inTabs
      title={words.title}
      subtitle={home && words.count(vehicles.length, MAX_VEHICLES)}
      footer={footer}
    >
      <OfflineBanner />
      {vehicles.length === 0 && <VehiclesPlaceholder failureTitle={words.failed} />}
      {vehicles.map((vehicle) => (
        <Row
          key={vehicle.id}
          icon="car-sport"
          role="link"
          title={`${vehicle.plate} · ${vehicle.plateState}`}
          caption={vehicleCaption(vehicle)}
          onPress={() => navigation.navigate('VehicleForm', { id: vehicle.id })}
        >
          <StatusBadge verification={vehicle.verification} />
          {!isVerified(vehicle) && <AppText kind="note">{unverifiedReason(vehicle)}</AppText>}
        </Row>
      ))}
    </Page>
  );
}
