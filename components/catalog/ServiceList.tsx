import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Service } from '@/constants/services/service';
import { useUnavailableServiceCount } from '@/hooks/catalog/use-outages';
import { useLocale } from '@/hooks/use-locale';
import { addRecentValue } from '@/stores/recent-values-store';

/** An unavailable service still opens, since its cached content stays readable. */
function ServiceRow({ service }: { service: Service }): ReactElement {
  const { t, language } = useLocale();
  const isUnavailable = useUnavailableServiceCount([service]) > 0;
  const title = service.name[language];
  const agencyName = service.agency && t(`agencies.${service.agency}`);
  const subtitle = agencyName && !title.includes(agencyName) ? agencyName : null;

  function openService(): void {
    addRecentValue('serviceIds', service.id);
    router.navigate(service.route);
  }

  return (
    <ListRow
      icon={isUnavailable ? 'cloud-off' : service.icon}
      tone={isUnavailable ? 'warning' : undefined}
      title={title}
      subtitle={isUnavailable ? t('states.unavailable') : subtitle}
      onPress={openService}
    />
  );
}

export function ServiceList({ services }: { services: Service[] }): ReactElement {
  return (
    <RowGroup>
      {services.map((service) => (
        <ServiceRow key={service.id} service={service} />
      ))}
    </RowGroup>
  );
}
