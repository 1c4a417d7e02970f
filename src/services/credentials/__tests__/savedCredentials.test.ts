import { savedCredentials } from '../savedCredentials';

const mockFiles = new Set();
jest.mock('expo-file-system', () => ({
    Paths: {},
    File: jest.fn((_folder, name) => ({
        exists: mockFiles.has(name),
        create: () => mockFiles.add(name),
    })),
}));
jest.mock('expo-secure-store', () => {
    const secrets = new Map();
    return {
        getItemAsync: async (name) => secrets.get(name) ?? null,
        setItemAsync: async (name, secret) => void secrets.set(name, secret),
    };
});

test('a sign-in that the keychain kept through a reinstall is ended, and the next one holds', async () => {
    const signIn = { user: { id: 'a' }, refreshToken: 'token' };
    expect(await savedCredentials.load()).toBeNull();
    await savedCredentials.save(signIn);
    expect(await savedCredentials.load()).toEqual(signIn);

    mockFiles.clear();
    expect(await savedCredentials.load()).toEqual({ ...signIn, leaving: true });

    await savedCredentials.save(signIn);
    expect(await savedCredentials.load()).toEqual(signIn);
});
