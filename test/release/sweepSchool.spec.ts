import { sweepFullStudio } from "./sweep/sweepFullStudio";

sweepFullStudio("education", { axeAt: 320 });
