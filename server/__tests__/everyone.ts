import { apiOf, link, newPatient, newProfessional } from 'test/support/accounts';

import { ANYONE } from './accessTable';

/** One of each kind of person in the access table. */
export async function gatherEveryone(server) {
    const people = { owner: await newPatient(server), 'another patient': await newPatient(server) };
    const { owner } = people;
    for (const name of ['linked', 'second linked', 'pending', 'revoked', 'unlinked']) {
        people[name] = await newProfessional(server);
    }
    people.nobody = { user: owner.user, accessToken: 'none', api: apiOf(server) };

    await link(owner, people.linked);
    await link(owner, people['second linked']);
    await people.pending.api.post('care-links/invitations', { email: owner.email });
    await owner.api.delete(`care-links/${(await link(owner, people.revoked)).id}`);

    /** The names of those for whom `succeeds` holds, asked one at a time. */
    async function who(succeeds) {
        const names = [];
        for (const name of ANYONE) if (await succeeds(people[name])) names.push(name);
        return names;
    }
    return { people, who };
}
