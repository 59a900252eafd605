import type { Coordinates } from './schemas';

export interface Capital extends Coordinates {
  /** The JIS X 0401 code. */
  prefecture: string;
}

export const CAPITALS: readonly Capital[] = [
  { prefecture: '01', latitude: 43.06, longitude: 141.35 }, // Sapporo
  { prefecture: '02', latitude: 40.82, longitude: 140.74 }, // Aomori
  { prefecture: '03', latitude: 39.7, longitude: 141.15 }, // Morioka
  { prefecture: '04', latitude: 38.27, longitude: 140.87 }, // Sendai
  { prefecture: '05', latitude: 39.72, longitude: 140.1 }, // Akita
  { prefecture: '06', latitude: 38.24, longitude: 140.36 }, // Yamagata
  { prefecture: '07', latitude: 37.75, longitude: 140.47 }, // Fukushima
  { prefecture: '08', latitude: 36.34, longitude: 140.45 }, // Mito
  { prefecture: '09', latitude: 36.57, longitude: 139.88 }, // Utsunomiya
  { prefecture: '10', latitude: 36.39, longitude: 139.06 }, // Maebashi
  { prefecture: '11', latitude: 35.86, longitude: 139.65 }, // Saitama
  { prefecture: '12', latitude: 35.61, longitude: 140.12 }, // Chiba
  { prefecture: '13', latitude: 35.69, longitude: 139.69 }, // Tokyo
  { prefecture: '14', latitude: 35.45, longitude: 139.64 }, // Yokohama
  { prefecture: '15', latitude: 37.9, longitude: 139.02 }, // Niigata
  { prefecture: '16', latitude: 36.7, longitude: 137.21 }, // Toyama
  { prefecture: '17', latitude: 36.59, longitude: 136.63 }, // Kanazawa
  { prefecture: '18', latitude: 36.07, longitude: 136.22 }, // Fukui
  { prefecture: '19', latitude: 35.66, longitude: 138.57 }, // Kofu
  { prefecture: '20', latitude: 36.65, longitude: 138.18 }, // Nagano
  { prefecture: '21', latitude: 35.39, longitude: 136.72 }, // Gifu
  { prefecture: '22', latitude: 34.98, longitude: 138.38 }, // Shizuoka
  { prefecture: '23', latitude: 35.18, longitude: 136.91 }, // Nagoya
  { prefecture: '24', latitude: 34.73, longitude: 136.51 }, // Tsu
  { prefecture: '25', latitude: 35.0, longitude: 135.87 }, // Otsu
  { prefecture: '26', latitude: 35.02, longitude: 135.76 }, // Kyoto
  { prefecture: '27', latitude: 34.69, longitude: 135.52 }, // Osaka
  { prefecture: '28', latitude: 34.69, longitude: 135.18 }, // Kobe
  { prefecture: '29', latitude: 34.69, longitude: 135.83 }, // Nara
  { prefecture: '30', latitude: 34.23, longitude: 135.17 }, // Wakayama
  { prefecture: '31', latitude: 35.5, longitude: 134.24 }, // Tottori
  { prefecture: '32', latitude: 35.47, longitude: 133.05 }, // Matsue
  { prefecture: '33', latitude: 34.66, longitude: 133.93 }, // Okayama
  { prefecture: '34', latitude: 34.4, longitude: 132.46 }, // Hiroshima
  { prefecture: '35', latitude: 34.19, longitude: 131.47 }, // Yamaguchi
  { prefecture: '36', latitude: 34.07, longitude: 134.56 }, // Tokushima
  { prefecture: '37', latitude: 34.34, longitude: 134.04 }, // Takamatsu
  { prefecture: '38', latitude: 33.84, longitude: 132.77 }, // Matsuyama
  { prefecture: '39', latitude: 33.56, longitude: 133.53 }, // Kochi
  { prefecture: '40', latitude: 33.61, longitude: 130.42 }, // Fukuoka
  { prefecture: '41', latitude: 33.25, longitude: 130.3 }, // Saga
  { prefecture: '42', latitude: 32.75, longitude: 129.87 }, // Nagasaki
  { prefecture: '43', latitude: 32.79, longitude: 130.74 }, // Kumamoto
  { prefecture: '44', latitude: 33.24, longitude: 131.61 }, // Oita
  { prefecture: '45', latitude: 31.91, longitude: 131.42 }, // Miyazaki
  { prefecture: '46', latitude: 31.56, longitude: 130.56 }, // Kagoshima
  { prefecture: '47', latitude: 26.21, longitude: 127.68 }, // Naha
];

export function findCapital(prefecture: string): Capital | undefined {
  return CAPITALS.find((capital) => capital.prefecture === prefecture);
}
