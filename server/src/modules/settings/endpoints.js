import {Type} from 'typebox';
import {changeSettings} from './change-settings.js';
import {findSettings} from './repository.js';
import {OrgSettings, SettingsChanges} from './schemas.js';

export async function settingsEndpoints(server) {
  server.addSchema(OrgSettings);

  server.get('/settings', {
    config: {access: 'signedIn'},
    schema: {
      operationId: 'getSettings',
      summary: "Returns the organization's settings",
      response: {200: Type.Ref(OrgSettings.$id)},
    },
    handler: () => findSettings(server.database),
  });

  server.patch('/settings', {
    config: {access: 'admin'},
    schema: {
      operationId: 'changeSettings',
      summary: "Changes the organization's settings",
      body: SettingsChanges,
      response: {200: Type.Ref(OrgSettings.$id)},
    },
    handler: request => changeSettings(server, request.body),
  });
}
