/** How many times larger than usual the user wants text: 2 for 200%. */
export declare function useTextScale(): number;
