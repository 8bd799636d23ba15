export const STORIES = `
ALTER TABLE mail ADD COLUMN promotion INTEGER NOT NULL DEFAULT 0;
ALTER TABLE mail ADD COLUMN story INTEGER; -- equal for the mails of one story; NULL when alone
ALTER TABLE mail ADD COLUMN changed_by INTEGER; -- the serial of the mail that changes this one
ALTER TABLE fact ADD COLUMN changed_by INTEGER;
CREATE INDEX mail_by_story ON mail (story) WHERE story IS NOT NULL;
`;
