/** A believable heart rate at second `t` of a workout: a rise, a plateau with a hill, and a fall. */
export function workoutBpm(t: number, seconds: number, plateau: number): number {
    const resting = 68;
    const along = Math.min(1, t / seconds);
    const effort = Math.min(1, along * 4, (1 - along) * 4 + 0.15);
    const hill = 18 * Math.exp(-(((along - 0.55) / 0.04) ** 2));
    const wobble = 2 * Math.sin(t / 23) + 1.5 * Math.sin(t / 9);
    return Math.round(resting + (plateau - resting) * effort + hill + wobble);
}
