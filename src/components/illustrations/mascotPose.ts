export type MascotPose = 'default' | 'sleeping' | 'cheering' | 'puzzled';
