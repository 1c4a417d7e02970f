export { CareTeamScreen as default } from 'src/components/care-links/CareTeamScreen';
