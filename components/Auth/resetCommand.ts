export const RESET_COMMAND = 'freelancer-office reset-password';
