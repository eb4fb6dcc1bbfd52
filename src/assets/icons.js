import ArrowDownIcon from './icons/arrow-down.svg';
import ArrowLeftIcon from './icons/arrow-left.svg';
import ArrowRightIcon from './icons/arrow-right.svg';
import ArrowUpIcon from './icons/arrow-up.svg';
import BluetoothIcon from './icons/bluetooth.svg';
import BracesIcon from './icons/braces.svg';
import BrickWallIcon from './icons/brick-wall.svg';
import BuildingIcon from './icons/building.svg';
import CameraIcon from './icons/camera.svg';
import CheckIcon from './icons/check.svg';
import ChevronDownIcon from './icons/chevron-down.svg';
import ChevronLeftIcon from './icons/chevron-left.svg';
import ChevronRightIcon from './icons/chevron-right.svg';
import ChevronUpIcon from './icons/chevron-up.svg';
import CircleIcon from './icons/circle.svg';
import CircleAlertIcon from './icons/circle-alert.svg';
import CircleCheckIcon from './icons/circle-check.svg';
import ClipboardCheckIcon from './icons/clipboard-check.svg';
import CloudIcon from './icons/cloud.svg';
import CloudOffIcon from './icons/cloud-off.svg';
import CodeXmlIcon from './icons/code-xml.svg';
import Columns2Icon from './icons/columns-2.svg';
import CopyIcon from './icons/copy.svg';
import CornerDownLeftIcon from './icons/corner-down-left.svg';
import CrosshairIcon from './icons/crosshair.svg';
import DatabaseIcon from './icons/database.svg';
import DeleteIcon from './icons/delete.svg';
import DownloadIcon from './icons/download.svg';
import EllipsisIcon from './icons/ellipsis.svg';
import ExternalLinkIcon from './icons/external-link.svg';
import FileTextIcon from './icons/file-text.svg';
import FileXIcon from './icons/file-x.svg';
import FolderIcon from './icons/folder.svg';
import FolderArchiveIcon from './icons/folder-archive.svg';
import Grid2x2Icon from './icons/grid-2x2.svg';
import GripVerticalIcon from './icons/grip-vertical.svg';
import HistoryIcon from './icons/history.svg';
import ImageIcon from './icons/image.svg';
import ImageOffIcon from './icons/image-off.svg';
import ImagesIcon from './icons/images.svg';
import InfoIcon from './icons/info.svg';
import KeyboardIcon from './icons/keyboard.svg';
import LanguagesIcon from './icons/languages.svg';
import LockIcon from './icons/lock.svg';
import LockOpenIcon from './icons/lock-open.svg';
import MapPinIcon from './icons/map-pin.svg';
import PencilIcon from './icons/pencil.svg';
import PencilRulerIcon from './icons/pencil-ruler.svg';
import PlusIcon from './icons/plus.svg';
import RefreshCwIcon from './icons/refresh-cw.svg';
import ReplaceIcon from './icons/replace.svg';
import RotateCcwIcon from './icons/rotate-ccw.svg';
import RulerIcon from './icons/ruler.svg';
import ScaleIcon from './icons/scale.svg';
import SearchIcon from './icons/search.svg';
import SearchXIcon from './icons/search-x.svg';
import SettingsIcon from './icons/settings.svg';
import ShareIcon from './icons/share.svg';
import ShieldCheckIcon from './icons/shield-check.svg';
import SmartphoneIcon from './icons/smartphone.svg';
import TableIcon from './icons/table.svg';
import TrashIcon from './icons/trash.svg';
import TriangleAlertIcon from './icons/triangle-alert.svg';
import TypeIcon from './icons/type.svg';
import Undo2Icon from './icons/undo-2.svg';
import UploadIcon from './icons/upload.svg';
import XIcon from './icons/x.svg';

// Keys are the Lucide icon names. Each file is merged into one path with SVGO,
// because every SVG element is a native view.
export const ICONS = {
  'arrow-down': ArrowDownIcon,
  'arrow-left': ArrowLeftIcon,
  'arrow-right': ArrowRightIcon,
  'arrow-up': ArrowUpIcon,
  bluetooth: BluetoothIcon,
  braces: BracesIcon,
  'brick-wall': BrickWallIcon,
  building: BuildingIcon,
  camera: CameraIcon,
  check: CheckIcon,
  'chevron-down': ChevronDownIcon,
  'chevron-left': ChevronLeftIcon,
  'chevron-right': ChevronRightIcon,
  'chevron-up': ChevronUpIcon,
  circle: CircleIcon,
  'circle-alert': CircleAlertIcon,
  'circle-check': CircleCheckIcon,
  'clipboard-check': ClipboardCheckIcon,
  cloud: CloudIcon,
  'cloud-off': CloudOffIcon,
  'code-xml': CodeXmlIcon,
  'columns-2': Columns2Icon,
  copy: CopyIcon,
  'corner-down-left': CornerDownLeftIcon,
  crosshair: CrosshairIcon,
  database: DatabaseIcon,
  delete: DeleteIcon,
  download: DownloadIcon,
  ellipsis: EllipsisIcon,
  'external-link': ExternalLinkIcon,
  'file-text': FileTextIcon,
  'file-x': FileXIcon,
  folder: FolderIcon,
  'folder-archive': FolderArchiveIcon,
  'grid-2x2': Grid2x2Icon,
  'grip-vertical': GripVerticalIcon,
  history: HistoryIcon,
  image: ImageIcon,
  'image-off': ImageOffIcon,
  images: ImagesIcon,
  info: InfoIcon,
  keyboard: KeyboardIcon,
  languages: LanguagesIcon,
  lock: LockIcon,
  'lock-open': LockOpenIcon,
  'map-pin': MapPinIcon,
  pencil: PencilIcon,
  'pencil-ruler': PencilRulerIcon,
  plus: PlusIcon,
  'refresh-cw': RefreshCwIcon,
  replace: ReplaceIcon,
  'rotate-ccw': RotateCcwIcon,
  ruler: RulerIcon,
  scale: ScaleIcon,
  search: SearchIcon,
  'search-x': SearchXIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  'shield-check': ShieldCheckIcon,
  smartphone: SmartphoneIcon,
  table: TableIcon,
  trash: TrashIcon,
  'triangle-alert': TriangleAlertIcon,
  type: TypeIcon,
  'undo-2': Undo2Icon,
  upload: UploadIcon,
  x: XIcon,
};
