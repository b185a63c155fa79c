/** The platform's share sheet. Dismissing it is not an error. */
export interface Sharing {
  /** `title` becomes the subject when the keeper picks a mail app. */
  shareText(text: string, title: string): Promise<void>;
}
