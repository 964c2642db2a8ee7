import * as v from 'valibot';

/** The phone's keychain or keystore. It cannot list its keys. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

const INDEX_KEY = 'pinhelm.tokens';
const indexSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.array(v.string())), []);
const keyOf = (deviceId: string) => `pinhelm.token.${deviceId}`;

/** Keeps access tokens by device id, with an index so that none can be left behind. */
export class TokenKeeper {
  private changing: Promise<unknown> = Promise.resolve();

  constructor(private readonly secrets: SecretStore) {}

  async get(deviceId: string): Promise<string | undefined> {
    return (await this.secrets.get(keyOf(deviceId))) ?? undefined;
  }

  set(deviceId: string, token: string): Promise<void> {
    return this.change(async (ids) => {
      if (!ids.includes(deviceId)) await this.secrets.set(INDEX_KEY, JSON.stringify([...ids, deviceId]));
      await this.secrets.set(keyOf(deviceId), token);
    });
  }

  remove(deviceId: string): Promise<void> {
    return this.removeWhere((id) => id === deviceId);
  }

  removeAll(): Promise<void> {
    return this.removeWhere(() => true);
  }

  private removeWhere(isUnwanted: (deviceId: string) => boolean): Promise<void> {
    return this.change(async (ids) => {
      await Promise.all(ids.filter(isUnwanted).map((id) => this.secrets.remove(keyOf(id))));
      const kept = ids.filter((id) => !isUnwanted(id));
      await (kept.length > 0
        ? this.secrets.set(INDEX_KEY, JSON.stringify(kept))
        : this.secrets.remove(INDEX_KEY));
    });
  }

  private change(apply: (ids: string[]) => Promise<void>): Promise<void> {
    const done = this.changing.then(async () =>
      apply(v.parse(indexSchema, await this.secrets.get(INDEX_KEY))),
    );
    this.changing = done.catch(() => undefined);
    return done;
  }
}
