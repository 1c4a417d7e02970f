/** Tells one folder's records apart. */
export function keyOf({ type, record }: { type: string; record: { id: string } }): string {
    return `${type}/${record.id}`;
}
