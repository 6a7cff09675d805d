import { sweepFullStudio } from "./sweep/sweepFullStudio";

sweepFullStudio("beauty", { axeAt: 1280 });
