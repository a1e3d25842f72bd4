export interface VibrationService {
  alarm(): void;
}
