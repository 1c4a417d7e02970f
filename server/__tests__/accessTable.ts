/** Everyone is named by how they stand to one patient, the owner. */
const PATIENTS = ['owner', 'another patient'];
const CARE_TEAM = ['linked', 'second linked'];
const PROFESSIONALS = [...CARE_TEAM, 'pending', 'revoked', 'unlinked'];
const SIGNED_IN = [...PATIENTS, ...PROFESSIONALS];
const OWNER = ['owner'];

export const FOLDER = [...OWNER, ...CARE_TEAM];
export const ANYONE = [...SIGNED_IN, 'nobody'];

/** Who gets past the guard of each route. `:patientId` and `:linkId` are the owner's. */
export const ROUTES = {
    'GET /.well-known/apple-app-site-association': ANYONE,
    'GET /.well-known/assetlinks.json': ANYONE,
    'GET health': ANYONE,
    'GET socket': ANYONE,
    'POST auth/register': ANYONE,
    'POST auth/resend': ANYONE,
    'POST auth/verify': ANYONE,
    'POST auth/sign-in': ANYONE,
    'POST auth/refresh': ANYONE,
    'POST auth/check-deleted': ANYONE,
    'POST auth/sign-out': ANYONE,
    'POST auth/forgot-password': ANYONE,
    'POST auth/reset-password': ANYONE,

    'GET me': SIGNED_IN,
    'PATCH me': PROFESSIONALS,
    'DELETE me': SIGNED_IN,
    'POST me/password': SIGNED_IN,

    'POST care-links': PATIENTS,
    'POST care-links/look-up': PATIENTS,
    'GET care-links/invitations': PROFESSIONALS,
    'POST care-links/invitations': PROFESSIONALS,
    'POST care-links/:linkId/accept': OWNER,
    'DELETE care-links/:linkId': OWNER,

    'GET labels': SIGNED_IN,
    'GET labels/catalogue': SIGNED_IN,
    'GET labels/:labelSetId': SIGNED_IN,
    'GET labels/pictures/:name': SIGNED_IN,
    'GET questionnaires': SIGNED_IN,

    'GET patients': PROFESSIONALS,
    'GET inbox': PROFESSIONALS,
    'GET patients/:patientId/overview': CARE_TEAM,
    'GET patients/:patientId/delivery': CARE_TEAM,
    'POST patients/:patientId/reviews': CARE_TEAM,

    'GET patients/:patientId/folder-reads': OWNER,
    'POST patients/:patientId/sync': FOLDER,
    'GET patients/:patientId/:type': FOLDER,
    'PUT patients/:patientId/:type/:recordId': FOLDER,
    'DELETE patients/:patientId/:type/:recordId': FOLDER,
};

/** Who may add a record of each type to the owner's folder, and who may delete one if not they. */
export const RECORD_TYPES = {
    profiles: { write: OWNER, remove: [] },
    'care-links': { write: [] },
    messages: { write: FOLDER, remove: [] },
    medicines: { write: FOLDER },
    regimens: { write: FOLDER },
    'regimen-checks': { write: FOLDER },
    recommendations: { write: CARE_TEAM, remove: FOLDER },
    supplies: { write: FOLDER },
    'medicine-photos': { write: FOLDER },
    'medicine-reviews': { write: CARE_TEAM },
    allergies: { write: FOLDER },
    tasks: { write: FOLDER },
    /** Tried with a confirmed dose. */
    occurrences: { write: OWNER },
    measurements: { write: OWNER },
    'training-sessions': { write: OWNER },
    'training-plans': { write: CARE_TEAM },
    'walk-tests': { write: CARE_TEAM },
    assignments: { write: CARE_TEAM },
    answers: { write: OWNER },
};

/** Whose frame is acted on. The message to mark read is one from the owner to `linked`. */
export const FRAMES = {
    auth: SIGNED_IN,
    ping: SIGNED_IN,
    'message.send': FOLDER,
    'message.read': ['linked'],
};

/** Who hears which events when each of these happens. */
export const EVENTS = {
    'the owner saves a reading': { 'folder.changed': FOLDER },
    'the owner writes to linked': {
        'message.new': ['owner', 'linked'],
        'folder.changed': ['owner', 'linked'],
    },
    'linked reads it': {
        'message.read': ['owner', 'linked'],
        'folder.changed': ['owner', 'linked'],
    },
    'the owner revokes linked': {
        'link.revoked': ['owner', 'linked'],
        'folder.changed': ['owner', 'second linked'],
        'patient.changed': ['second linked'],
    },
};
