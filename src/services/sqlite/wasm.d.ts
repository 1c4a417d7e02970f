/** On web, the bundler gives an asset's address. */
declare module '*.wasm' {
    const address: string;
    export default address;
}
