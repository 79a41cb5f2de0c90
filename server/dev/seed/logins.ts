export const SEED_PASSWORD = 'daytile-dev';

export const SEED_LOGINS = {
  owner: {
    email: 'mina@example.com',
    displayName: 'Mina',
    description: 'owns "Our home", on trial',
  },
  member: { email: 'joon@example.com', displayName: 'Joon', description: 'member of "Our home"' },
  expired: { email: 'expired@example.com', displayName: 'Hana', description: 'trial is over' },
};
