import { createPacer } from 'server/pacer';

let time, pacer;
beforeEach(() => {
    time = 0;
    pacer = createPacer({ burst: 100, perSecond: 10 }, () => time);
});

test('a key waits for what it uses beyond its burst, and no other key does', () => {
    pacer.charge('other', 1);
    pacer.charge('busy', 100);
    expect(pacer.delayOf('busy')).toBe(0);
    pacer.charge('busy', 30);
    expect([pacer.delayOf('busy'), pacer.delayOf('other')]).toEqual([3000, 0]);
    time += 3000;
    expect(pacer.delayOf('busy')).toBe(0);
});

test('a long rest earns one burst, and no debt makes a key wait more than 20 seconds', () => {
    time += 1_000_000;
    pacer.charge('other', 1);
    pacer.charge('busy', 110);
    expect(pacer.delayOf('busy')).toBe(1000);
    pacer.charge('busy', 1_000_000);
    expect(pacer.delayOf('busy')).toBe(20_000);
});

test('a key that has the process to itself never waits', () => {
    pacer.charge('other', 1);
    time += 2001;
    pacer.charge('busy', 1_000_000);
    expect(pacer.delayOf('busy')).toBe(0);
});
