export interface Push {
  /** Devices of one app. */
  tokens: string[];
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  lifeSeconds: number;
}

export interface PushOutcome {
  /** The ids to ask about later, each with its token. */
  accepted: Record<string, string>;
  /** Devices that no longer have the app. */
  deadTokens: string[];
}

export interface PushSender {
  /** Rejects when nothing went out and a later try may work. */
  send(push: Push): Promise<PushOutcome>;
  /** Of those accepted a quarter of an hour ago, the devices that turned out to be gone. */
  findDeadTokens(accepted: PushOutcome['accepted']): Promise<string[]>;
}
