import type { BusAlert } from '@campus/domain/bus/responses';
import type { ScheduleIndex } from '@campus/domain/bus/schedule-index';
import { selectText } from '@campus/domain/language';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import RouteIcon from 'lucide-react-native/icons/route';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useBusFormatters } from './bus-formatters';

type AlertProps = { index: ScheduleIndex; alert: BusAlert };

function AlertScope({ index, alert }: AlertProps) {
  const { t, formatName, formatAlertPeriod, joinParts } = useBusFormatters();
  const period = formatAlertPeriod(alert);
  const routes = alert.routeIds.flatMap((routeId) => index.routesById.get(routeId) ?? []);
  const stops = alert.stopIds.flatMap((stopId) => index.stopsById.get(stopId) ?? []);
  const routeNames = joinParts(routes.map(formatName));
  const stopNames = joinParts([...new Set(stops.map(formatName))]);

  return (
    <ListGroup>
      {period !== null && (
        <ListRow icon={CalendarIcon} title={t('bus.alert.period')} subtitle={period} />
      )}
      {routes.length > 0 && (
        <ListRow icon={RouteIcon} title={t('bus.alert.routes')} subtitle={routeNames} />
      )}
      {stops.length > 0 && (
        <ListRow icon={MapPinIcon} title={t('bus.alert.stops')} subtitle={stopNames} />
      )}
    </ListGroup>
  );
}

/** A banner that opens the alert's detail in a sheet. */
export function AlertBanner({ index, alert }: AlertProps) {
  const { t, language } = useBusFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const title = selectText(language, alert.header, alert.headerEn) || t('bus.alert.untitled');
  const description = selectText(language, alert.description, alert.descriptionEn);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlertIcon}
        title={title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={title}
        footer={<Button variant="secondary" label={t('common.close')} onPress={closeSheet} />}
      >
        {description !== '' && (
          <Text selectable style={styles.description}>
            {description}
          </Text>
        )}
        <AlertScope index={index} alert={alert} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ description: { paddingHorizontal: SPACING.xs } });
