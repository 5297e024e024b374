import noop from 'lodash/noop';
import {when} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';

import {strings} from '../../constants/strings';
import {hideToast, showToast} from '../../utils/showToast';
import {SessionStore} from '../session/SessionStore';
import {ThemeStore} from './ThemeStore';

/**
 * State that outlives a session. Everything that belongs to a user is under
 * `session`, a tree with its own HTTP client that is dropped whole at sign-out.
 */
export const ApplicationStore = types
  .model('ApplicationStore', {
    theme: types.optional(ThemeStore, {}),
    isRestored: false,
    /** The error code that ended the last session; null after a sign-out. */
    sessionEndCode: types.maybeNull(types.string),
  })
  .volatile(() => ({session: null}))
  .actions(self => {
    const services = getEnv(self);
    let unsubscribeFromColorScheme;

    function createSession(tokens) {
      const session = SessionStore.create(
        {},
        services.createSessionServices(tokens, {
          onSessionEnded: code => self.endSession(session, code),
          onUnreachable: () => session.connection.probeServer(),
          onForbidden() {
            showToast({type: 'error', title: strings.common.errors.forbidden});
            session.refreshAccount().catch(noop);
          },
        }),
      );
      return session;
    }

    return {
      start: flow(function* () {
        unsubscribeFromColorScheme =
          services.adapters.colorSchemeProvider.subscribe(
            self.theme.readDeviceColorScheme,
          );
        const [tokens] = yield Promise.all([
          services.readTokens(),
          self.theme.restorePreference(),
        ]);
        if (tokens) {
          const session = createSession(tokens);
          // Without a readable cache, the server supplies the profile.
          yield session.restoreFromCache().catch(noop);
          self.session = session;
          session.start();
        } else {
          yield services.deleteSessionData();
        }
        self.isRestored = true;
      }),

      stop() {
        unsubscribeFromColorScheme();
        self.session?.stop();
      },

      /**
       * Opens the session once its profile has loaded or failed to. Rejects with
       * the `ApiError` of a refused sign-in.
       */
      signIn: flow(function* (credentials) {
        self.sessionEndCode = null;
        const session = createSession(yield services.issueTokens(credentials));
        session.start();
        yield when(() => Boolean(session.user || session.sync.error));
        if (session.isActive) {
          self.session = session;
        }
      }),

      endSession(session, code) {
        session.stop();
        hideToast();
        self.session = null;
        self.sessionEndCode = code;
        return services.deleteSessionData();
      },

      /** Unlike any other end of a session, this also deletes unsent captures. */
      signOut() {
        const {session} = self;
        if (!session) {
          return Promise.resolve();
        }
        const deletion = self.endSession(session, null);
        getEnv(session).revokeSession();
        // With a temporary password, captures can be neither seen nor sent.
        return session.user?.mustChangePassword
          ? deletion
          : Promise.all([deletion, session.captures.deleteCaptures()]);
      },
    };
  });
