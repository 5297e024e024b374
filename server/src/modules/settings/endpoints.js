import {Type} from 'typebox';
import {changeSettings} from './change-settings.js';
import {findSettings, findSetupProgress} from './repository.js';
import {OrgSettings, SettingsChanges, SetupProgress} from './schemas.js';

export async function settingsEndpoints(server) {
  server.addSchema(OrgSettings);
  server.addSchema(SetupProgress);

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

  server.get('/settings/setup-progress', {
    config: {access: 'admin'},
    schema: {
      operationId: 'getSetupProgress',
      summary: 'Reports which kinds of data the organization has entered',
      response: {200: Type.Ref(SetupProgress.$id)},
    },
    handler: request => findSetupProgress(server.database, request.user.id),
  });
}
