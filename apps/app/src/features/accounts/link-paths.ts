export const INVITATION_PATH = 'invite';
export const RESET_PASSWORD_PATH = 'reset-password';
export const CONFIRM_EMAIL_PATH = 'confirm-email';
