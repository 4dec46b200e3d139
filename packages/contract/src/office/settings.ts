import { route } from '../route.ts';
import { ServiceSettings } from '../service-settings.ts';

export const getServiceSettings = route({
  method: 'GET',
  path: '/api/office/settings',
  access: 'admin',
  summary: "The service's settings",
  reply: ServiceSettings,
});

export const saveServiceSettings = route({
  method: 'PUT',
  path: '/api/office/settings',
  access: 'admin',
  summary: 'Change the settings, for later offers and rides',
  body: ServiceSettings,
  shown: { version: ServiceSettings },
  reply: ServiceSettings,
});
