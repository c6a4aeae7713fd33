// Hermes provides these globals, but React Native's type declarations omit them.
declare function atob(base64: string): string;
declare function btoa(byteString: string): string;
