import { crashReport } from '../crashReport';

const where = { version: '1.1.0', platform: 'ios', route: 'medicines/[medicineId]' };

it('says where the code failed, and nothing that the error quoted', () => {
    function drawDose() {
        return new RangeError('Bad dose of Sertraline\n    at bedtime 22:00:00\nana@example.org');
    }
    const report = crashReport(drawDose(), where);

    expect(report).toMatch(
        /^Mendbeat 1.1.0 on ios\nRangeError in \/medicines\/\[medicineId]\n.*drawDose/,
    );
    expect(report).not.toMatch(/Sertraline|bedtime|ana@/);
});

it('leaves out a thrown value that is no error', () => {
    expect(crashReport({ name: 'Sertraline' }, where)).not.toContain('Sertraline');
});
