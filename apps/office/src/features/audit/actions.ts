/** The two halves of an entry's `thing.verb` that have words. Any other is shown as the server names it. */
export const THINGS = ["voyage", "line", "vessel", "timetable", "booking", "attention", "sale", "shift", "keep", "lineKeep", "carrier", "staff", "payout", "pier", "captain", "dispute", "news", "settings"] as const;

export const VERBS = ["save", "add", "create", "delete", "remove", "cancel", "delay", "swap", "drop_stop", "end_early", "tariff", "block_places", "unblock_places", "add_crew", "remove_crew", "import", "terms", "refund", "resend", "retry", "paid_outside", "close", "return", "payOut", "void", "recall", "end", "verify", "block", "upheld", "waived", "carrier", "captain"] as const;
