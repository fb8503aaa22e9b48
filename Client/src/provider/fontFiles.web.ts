// The Latin subsets, a fraction of the download.
import RobotoRegular from "@fontsource/roboto/files/roboto-latin-400-normal.woff2";
import RobotoMedium from "@fontsource/roboto/files/roboto-latin-500-normal.woff2";
import RobotoBold from "@fontsource/roboto/files/roboto-latin-700-normal.woff2";

export const FONT_FILES = { RobotoRegular, RobotoMedium, RobotoBold };
