// Every screen but Overview. They make one chunk, because Metro would load at launch whatever two chunks shared.
export {};
