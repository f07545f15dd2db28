import { isSample } from '@shiftpay/records';
import type { Session } from '@shiftpay/records/protocol';
import { BehaviorSubject, distinctUntilChanged, map, skip } from 'rxjs';

import type { InTurn } from '../store/queue';
import type { Store } from '../store/store';
import { reviveWorkplaces } from '../store/workplaces';
import { ApiError, codeOf } from './api';
import type { AuthProvider, Proof } from './authProvider';
import type { BackupProvider } from './backupProvider';
import { retrying } from './retrying';
import { pullAll, pushAll, startAfresh, type Cloud } from './sync';
import type { Tokens } from './tokens';

export interface AccountState {
  user: { email: string | null } | null;
  /** Something has yet to reach the server. */
  pending: boolean;
  /** Records that the server would not take. */
  rejected: number;
  /** Deleted workplaces that came back, since another phone had shifts there. */
  revived: string[];
}

/** What to do with another account's records on this phone. Null cancels the sign-in. */
export type OtherOwnerChoice = 'copy' | 'erase' | null;

/** Calls that need the server reject with an `ApiError`, and then leave the phone's records alone. */
export interface Account {
  state: BehaviorSubject<AccountState>;
  auth: AuthProvider;
  /** Finishes a deletion that was cut short, and starts backing up if that is on. */
  start: () => Promise<void>;
  signIn: (proof: Proof, chooseForOtherOwner: () => Promise<OtherOwnerChoice>) => Promise<boolean>;
  signOut: () => Promise<void>;
  setBackup: (enabled: boolean) => Promise<void>;
  backUp: () => Promise<void>;
  backUpSoon: () => void;
  /** Gives how many shifts the backup holds. */
  restore: () => Promise<number>;
  deleteAccount: () => Promise<{ revokeAppleByHand: boolean }>;
  /** After the account was deleted from another phone. */
  keepLocally: () => Promise<void>;
  stop: () => void;
}

export interface AccountParts {
  store: Store;
  auth: AuthProvider;
  backup: BackupProvider;
  tokens: Tokens;
  /** Backups, restores and deletions never run together. */
  inTurn: InTurn;
}

/** Long enough for a run of taps to go as one push. */
const AFTER_EDIT_MS = 1000;

export function openAccount({ store, auth, backup, tokens, inTurn }: AccountParts): Account {
  const state = new BehaviorSubject<AccountState>({
    user: null,
    pending: false,
    rejected: 0,
    revived: [],
  });
  const update = (changed: Partial<AccountState>) => state.next({ ...state.value, ...changed });
  const device = () => store.contents.value.device;
  const backupIsOn = () =>
    device().backupEnabled && !device().pendingDelete && state.value.user !== null;

  async function dropSession(): Promise<void> {
    await tokens.keep(null);
    update({ user: null, pending: false, rejected: 0 });
  }

  /** Offline, the session is left to expire: the phone no longer has its token. */
  function endOnServer(session: Session | null): void {
    if (session) auth.logout(session.refreshToken).catch(() => undefined);
  }

  /** The session is stored apart from the records, and another tab may have changed either. */
  async function checkSession(): Promise<void> {
    const session = await tokens.session();
    const { owner, backupEnabled, accountNotice } = device();
    const user = session?.sub === owner ? { email: session.email } : null;
    if (user?.email !== state.value.user?.email) update({ user });
    // An iPhone's keychain outlives the app, and its session must not.
    if (session && !user) await dropSession();
    if (!user && backupEnabled && !accountNotice)
      await store.setDevice({ accountNotice: 'signedOut' });
    if (user && accountNotice === 'signedOut') await store.setDevice({ accountNotice: null });
  }

  /** Makes the records here this account's. False when the worker would rather not. */
  async function takeOver(
    owner: string,
    choose: () => Promise<OtherOwnerChoice>,
  ): Promise<boolean> {
    const holdsOthersWork =
      device().owner !== null &&
      (await store.everyRecord()).some((record) => record.updatedAt > 0 && !isSample(record));
    const choice = holdsOthersWork ? await choose() : 'copy';
    if (choice === null) return false;
    await inTurn(async () => {
      if (choice === 'erase') await store.wipe();
      await startAfresh(store, {
        owner,
        backupEnabled: false,
        lastBackupAt: null,
        pendingDelete: false,
      });
    });
    return true;
  }

  /** Nothing is wiped here: a phone whose account is gone stops and asks. */
  async function noticeRefusal(error: unknown): Promise<never> {
    const code = codeOf(error);
    if (code === 'account_deleted')
      await store.setDevice({ accountNotice: 'deleted', backupEnabled: false });
    if (code === 'signed_out' && device().owner !== null)
      await store.setDevice({ accountNotice: 'signedOut' });
    if (code === 'account_deleted' || code === 'signed_out') await dropSession();
    throw error;
  }

  /** Consent is looked at before each request, so switching backup off stops one under way. */
  function cloud(consents: () => boolean): Cloud {
    const owner = device().owner ?? '';
    const call = <Reply>(send: (accessToken: string) => Promise<Reply>) =>
      consents() ? tokens.as(owner, send) : Promise.reject(new ApiError('unavailable'));
    return {
      owner,
      pull: (since) => call((token) => backup.pull(token, since)),
      push: (rows) => call((token) => backup.push(token, rows)),
    };
  }

  async function revive(): Promise<void> {
    const revived = await reviveWorkplaces(store);
    if (revived.length > 0) update({ revived });
  }

  const backUp = () =>
    inTurn(async () => {
      if (!backupIsOn()) return;
      update({ pending: true });
      await pullAll(store, cloud(backupIsOn));
      await revive();
      const rejected = await pushAll(store, cloud(backupIsOn));
      if (rejected === 0) await store.setDevice({ lastBackupAt: Date.now() });
      update({ pending: rejected > 0, rejected });
    }).catch(noticeRefusal);

  const backups = retrying(backUp);
  function backUpIn(ms: number): void {
    if (!backupIsOn()) return;
    if (!state.value.pending) update({ pending: true });
    backups.runIn(ms);
  }
  const backUpSoon = (): void =>
    void checkSession()
      .catch(() => undefined)
      .then(() => backUpIn(0));

  const subscription = store.edits.subscribe(() => backUpIn(AFTER_EDIT_MS));
  const switched = store.contents.pipe(
    map((contents) => contents.device.backupEnabled),
    distinctUntilChanged(),
    skip(1),
  );
  subscription.add(switched.subscribe(backUpSoon));

  async function deleteAccount(): Promise<{ revokeAppleByHand: boolean }> {
    await store.setDevice({ pendingDelete: true });
    try {
      const reply = await inTurn(() => tokens.as(device().owner, auth.deleteUser));
      await store.wipe();
      await dropSession();
      return reply;
    } catch (error) {
      // The worker is told that it failed and goes on logging, so no later launch may finish it.
      await store.setDevice({ pendingDelete: false });
      backUpIn(AFTER_EDIT_MS);
      return noticeRefusal(error);
    }
  }

  return {
    state,
    auth,
    backUp,
    deleteAccount,
    backUpSoon,
    async start() {
      await checkSession().catch(() => undefined);
      if (device().pendingDelete) await deleteAccount();
      backUpIn(0);
    },
    async signIn(proof, chooseForOtherOwner) {
      const session = await (state.value.user
        ? tokens.as(device().owner, (token) => auth.login(proof, token))
        : auth.login(proof));
      if (device().owner !== session.sub && !(await takeOver(session.sub, chooseForOtherOwner))) {
        endOnServer(session);
        return false;
      }
      const replaced = await tokens.session();
      await tokens.keep(session);
      endOnServer(replaced);
      await store.setDevice({ accountNotice: null });
      update({ user: { email: session.email } });
      backUpIn(0);
      return true;
    },
    async signOut() {
      const session = await tokens.session();
      await store.setDevice({ backupEnabled: false });
      await dropSession();
      endOnServer(session);
    },
    async setBackup(backupEnabled) {
      await store.setDevice({ backupEnabled });
      backUpIn(0);
    },
    restore: () =>
      inTurn(async () => {
        const shifts = await pullAll(
          store,
          cloud(() => true),
          0,
        );
        await revive();
        return shifts;
      }).catch(noticeRefusal),
    keepLocally: () => startAfresh(store, { owner: null, accountNotice: null, lastBackupAt: null }),
    stop() {
      subscription.unsubscribe();
      backups.stop();
    },
  };
}
