/** The button on Trips that opens "Join a trip". Invite mails and pages name it. */
export const JOIN_BUTTON_LABEL = 'I have an invite code';
