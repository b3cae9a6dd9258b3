import java.io.File;
import java.nio.file.Files;
import java.nio.file.Path;
import javax.xml.XMLConstants;
import javax.xml.transform.Templates;
import javax.xml.transform.stream.StreamResult;
import javax.xml.transform.stream.StreamSource;
import javax.xml.validation.Schema;
import javax.xml.validation.SchemaFactory;
import net.sf.saxon.TransformerFactoryImpl;
import org.mustangproject.validator.ZUGFeRDValidator;
import org.xml.sax.SAXException;

/** Judges all invoices of a folder in one JVM and writes each report beside its file. */
class Validate {
	static Templates rules(String path) throws Exception {
		var url = Validate.class.getClassLoader().getResource("external/schematron/" + path);
		return new TransformerFactoryImpl().newTemplates(new StreamSource(url.openStream()));
	}

	static String schemaFault(Schema schema, File file) throws Exception {
		try {
			schema.newValidator().validate(new StreamSource(file));
			return "";
		} catch (SAXException fault) {
			return fault.getMessage();
		}
	}

	static void apply(Templates rules, File file, String suffix) throws Exception {
		rules.newTransformer().transform(new StreamSource(file), new StreamResult(new File(file + suffix)));
	}

	public static void main(String[] args) throws Exception {
		var schema = SchemaFactory.newInstance(XMLConstants.W3C_XML_SCHEMA_NS_URI).newSchema(new File(args[0]));
		var en16931 = rules("1.3.16/cii/EN16931-CII-validation.xslt");
		var xrechnung = rules("3.0.2/XRechnung-CII-validation.xslt");
		for (File file : new File(args[1]).listFiles()) {
			String name = file.getName();
			if (name.endsWith(".xml")) {
				Files.writeString(Path.of(file + ".xsd"), schemaFault(schema, file));
				apply(en16931, file, ".en16931");
			}
			if (name.endsWith(".xrechnung.xml")) apply(xrechnung, file, ".xrechnung");
			if (name.endsWith(".xrechnung.xml") || name.endsWith(".zugferd.pdf")) {
				var mustang = new ZUGFeRDValidator();
				mustang.disableNotices();
				Files.writeString(Path.of(file + ".mustang"), mustang.validate(file.getPath()));
			}
		}
	}
}
