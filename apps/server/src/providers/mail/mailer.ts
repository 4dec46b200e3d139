export interface Attachment {
  fileName: string;
  contentType: string;
  content: Buffer;
  /** Set for a picture that the HTML shows through `cid:`. */
  contentId?: string;
}

export interface Mail {
  /** The same for every attempt to send one message, so that a repeat can be told from a new one. */
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: Attachment[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}
