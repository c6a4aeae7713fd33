import { copyFonts } from './assets/copyFonts';
import { writeLicenses } from './assets/writeLicenses';

copyFonts();
writeLicenses();
